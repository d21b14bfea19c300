/** A file on this device, or text to send as one. */
export type FileToSend = { name: string } & ({ uri: string } | { text: string });
