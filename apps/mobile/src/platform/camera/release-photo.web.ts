export function releasePhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
