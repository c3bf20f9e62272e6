/** A modal dialog above the app, in place of one of the operating system. Resolves to the pressed label. */
export function showSystemDialog(title: string, text: string, buttonLabels: string[]): Promise<string> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = title;
  dialog.style.cssText =
    'max-width:280px;padding:8px 24px 24px;border:0;font:16px system-ui;color-scheme:dark';
  dialog.append(
    Object.assign(document.createElement('h3'), { textContent: title }),
    Object.assign(document.createElement('p'), { textContent: text }),
  );
  for (const label of buttonLabels) {
    const button = Object.assign(document.createElement('button'), { textContent: label });
    button.style.cssText = 'display:block;width:100%;min-height:48px;margin-top:8px;font:inherit';
    button.addEventListener('click', () => dialog.close(label));
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}
