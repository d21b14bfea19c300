import { picture } from '../photos';
import { ANYONE, MEMBERS, tomorrow } from './common';

export const makers = {};

export const routes = {
  'GET /health': [ANYONE],
  'GET /status': [ANYONE],
  'GET /regions': [ANYONE],
  'POST /stand-in/clock': [ANYONE, { body: { now: tomorrow('09:00') } }],
  'POST /uploads': [MEMBERS, { file: () => picture().jpeg().toBuffer() }],
  'GET /notifications': [MEMBERS],
  'GET /notifications/unread': [MEMBERS],
  'POST /notifications/read': [MEMBERS],
};
