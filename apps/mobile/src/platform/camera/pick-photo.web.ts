/**
 * expo-image-picker decodes the file to measure it, and throws on one that is no image. Here the file is passed on
 * untouched, so that the text reader can refuse a damaged or huge one quickly and say why.
 */
export function pickPhoto(): Promise<string | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
    const finish = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? URL.createObjectURL(file) : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}
