import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { createNextConvoyValues } from '../../domain/check-in/form-values';
import { checkInMessages } from '../../i18n/check-in-messages';
import { useMessages } from '../application';
import { Banner, DraftNotice } from '../components';
import { SheetWarnings } from '../scanning/sheet-warnings';
import { createCheckInDraft } from './check-in-draft';
import type { CheckInForm } from './use-check-in-form';

/** Shows the `origin` of prefilled values, or else the draft notice. */
export function OriginNotice({ form }: { form: CheckInForm }): ReactNode {
  const messages = useMessages(checkInMessages);
  const origin = useWatch({ control: form.control, name: 'origin' });

  /** A form that was opened for one announced unit keeps its draft under that unit's id, so it is left instead of cleared. */
  function clearForm(): void {
    if (form.formState.defaultValues?.origin) {
      form.discardDraft();
      router.replace('/check-in');
      return;
    }
    const convoyValues = createNextConvoyValues(form.getValues().inherited ?? {});
    form.reset({ ...createCheckInDraft(), ...convoyValues }, { keepDefaultValues: true });
  }

  switch (origin?.kind) {
    case 'announced':
      return (
        <Banner
          icon={CalendarClock}
          message={messages.announcedArrival(origin.unitName)}
          action={{ label: messages.detachAnnouncement, onPress: clearForm }}
        />
      );
    case 'previous':
      return <Banner icon={RotateCcw} message={messages.repeatedStay(origin.unitName)} />;
    case 'scan':
      return <SheetWarnings isExercise={origin.isExercise} isTemplate={origin.isTemplate} />;
    default:
      return <DraftNotice form={form} />;
  }
}
