import { picture } from '../photos';
import { ANYONE, MEMBERS, STAFF, tomorrow } from './common';

export const makers = {};

export const routes = {
  'GET /health': [ANYONE],
  'GET /status': [ANYONE],
  'GET /regions': [ANYONE],
  'POST /stand-in/clock': [ANYONE, { body: { now: tomorrow('09:00') } }],
  'POST /uploads': [MEMBERS, { file: () => picture().jpeg().toBuffer() }],
  'GET /admin/upkeep': [STAFF],
  'POST /admin/upkeep/mail/retry': [STAFF],
  'POST /admin/upkeep/mail/dismiss': [STAFF, { body: { numbers: [1] } }],
  'POST /admin/upkeep/mail/test': [STAFF],
  'GET /notifications': [MEMBERS],
  'GET /notifications/unread': [MEMBERS],
  'POST /notifications/read': [MEMBERS],
};
