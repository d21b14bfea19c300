export type FileToSave = {
  name: string;
  type: 'text/calendar' | 'text/csv' | 'image/svg+xml';
  content: string | ArrayBuffer;
};
