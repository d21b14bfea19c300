export type FileToSave = { name: string; type: 'text/calendar' | 'text/csv'; content: string | ArrayBuffer };
