import { defineMessages } from './define-messages';

export const transferMessages = defineMessages({
  en: {
    steps: [
      'Set a password and create the file.',
      'Send it to the other device, for example by Quick Share, AirDrop or Bluetooth.',
      'Open “Restore or receive” there and choose the file.',
    ],
    transfer: 'Transfer deployment',
    confirmTitle: 'Transfer now?',
    confirmMessage:
      'The transfer is logged. On this device the deployment is then read-only until it is transferred back.',
    confirm: 'Transfer',
    archivedTitle: 'This deployment is archived',
    archivedHint: 'A backup copies archived deployments to another device.',
    transferredAt: (time: string) => `Transferred on ${time}`,
    readOnlyHint: 'The logbook is continued on the other device. This copy is read-only.',
    fileMissing: 'The file was not created',
    fileMissingHint:
      'The transfer is already logged, so the deployment is read-only here. Free some storage if it is full and create the file again, or resume on this device.',
    makeReadOnly: 'Make read-only',
    makeReadOnlyHint: 'If another device already continues this deployment',
    makeReadOnlyMessage:
      'Nobody can then write in this copy by mistake. You can still back it up, so that the other device can carry its entries over, or resume it.',
    receive: 'Receive it back',
    receiveHint: 'Open the transfer file of the other device',
    createAgain: 'Create the file again',
    createAgainHint: 'If it did not arrive, or the password is lost',
    resume: 'Resume on this device',
    resumeHint: 'If the transfer is off, or the other device has failed',
    resumeMessage:
      'Entries made on the other device will be missing here, and it can no longer simply transfer back. They can be carried over from its file. Resuming is logged.',
    resumeAcknowledgement: 'Nobody is writing on the other device',
    resumeConfirm: 'Resume',
    anonymisationHint:
      'This copy keeps its names. Once the other device has archived the deployment, restore its backup here, then anonymise it. If it is already anonymised there, resume this copy, archive it and anonymise it.',
  },
  de: {
    steps: [
      'Passwort festlegen und die Datei erstellen.',
      'Datei an das andere Gerät senden, etwa per Quick Share, AirDrop oder Bluetooth.',
      'Dort „Wiederherstellen oder empfangen“ öffnen und die Datei wählen.',
    ],
    transfer: 'Einsatz übergeben',
    confirmTitle: 'Jetzt übergeben?',
    confirmMessage:
      'Die Übergabe wird im Tagebuch vermerkt. Auf diesem Gerät ist der Einsatz danach bis zur Rückgabe schreibgeschützt.',
    confirm: 'Übergeben',
    archivedTitle: 'Dieser Einsatz ist archiviert',
    archivedHint: 'Archivierte Einsätze gelangen mit einer Sicherung auf ein anderes Gerät.',
    transferredAt: (time) => `Übergeben am ${time}`,
    readOnlyHint: 'Das Tagebuch wird auf dem anderen Gerät weitergeführt. Diese Kopie ist schreibgeschützt.',
    fileMissing: 'Die Datei wurde nicht erstellt',
    fileMissingHint:
      'Die Übergabe ist schon vermerkt, der Einsatz ist hier daher schreibgeschützt. Bei vollem Speicher Platz schaffen und die Datei erneut erstellen, oder auf diesem Gerät fortsetzen.',
    makeReadOnly: 'Schreibschutz setzen',
    makeReadOnlyHint: 'Wenn ein anderes Gerät den Einsatz schon weiterführt',
    makeReadOnlyMessage:
      'Dann schreibt niemand versehentlich in diese Kopie. Sie lässt sich weiter sichern, damit das andere Gerät ihre Einträge nachtragen kann, oder wieder fortsetzen.',
    receive: 'Rückgabe empfangen',
    receiveHint: 'Übergabedatei des anderen Geräts öffnen',
    createAgain: 'Datei erneut erstellen',
    createAgainHint: 'Wenn sie nicht ankam oder das Passwort fehlt',
    resume: 'Auf diesem Gerät fortsetzen',
    resumeHint: 'Wenn die Übergabe entfällt oder das andere Gerät ausgefallen ist',
    resumeMessage:
      'Einträge des anderen Geräts fehlen dann hier, und eine einfache Rückgabe ist nicht mehr möglich. Sie lassen sich aus dessen Datei nachtragen. Das Fortsetzen wird im Tagebuch vermerkt.',
    resumeAcknowledgement: 'Auf dem anderen Gerät schreibt niemand',
    resumeConfirm: 'Fortsetzen',
    anonymisationHint:
      'Diese Kopie behält ihre Namen. Sobald das andere Gerät den Einsatz archiviert hat, dessen Sicherung hier wiederherstellen und dann anonymisieren. Ist er dort schon anonymisiert, diese Kopie fortsetzen, archivieren und anonymisieren.',
  },
});
