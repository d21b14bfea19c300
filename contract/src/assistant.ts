import { defineRoutes } from './route';

export type ChatServerMessage = { type: 'chat.reply'; reply_to: string; text: string };

export const assistantRoutes = defineRoutes({});
