/** Evidence is named by its real type, never by what its uploader called it. */
export function fileName(stem: string, mediaType: string): string {
  return `${stem}.${mediaType.split('/')[1]?.replace('quicktime', 'mov')}`;
}
