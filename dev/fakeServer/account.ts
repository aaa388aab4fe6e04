import type {
  DeletionStatus,
  NotificationSettings,
  PasswordChangeRequest,
  PasswordConfirmation,
  PasswordResetConfirmation,
  SessionItem,
  SessionPage,
} from '../../src/api/generated';
import accounts from '../accounts.json';
import { FIXTURE_TIME } from './businesses';
import { HttpError, type RouteTable } from './types';

export const RESET_CODE = '12345678';

const currentSession: SessionItem = {
  id: 'session-phone',
  deviceName: 'Pixel 9',
  createdAt: FIXTURE_TIME,
  lastActiveAt: FIXTURE_TIME,
  isCurrent: true,
};

function requirePassword(password: string): void {
  if (password !== accounts.owner.password) {
    throw new HttpError(422, 'wrong_password');
  }
}

export function createAccountRoutes(): RouteTable {
  let sessions = [
    currentSession,
    { ...currentSession, id: 'session-tablet', deviceName: 'iPad Air', isCurrent: false },
  ];
  let deletionStatus: DeletionStatus = { eraseAt: null };
  let settings: NotificationSettings = {
    eventTypes: ['receipt_cancel', 'line_delete', 'complimentary', 'discount'],
    dailySummary: false,
    cancellationAlertAmount: null,
  };
  return {
    'POST /auth/password-reset': () => null,
    'POST /auth/password-reset/confirm': ({ body }) => {
      if ((body as PasswordResetConfirmation).code !== RESET_CODE) {
        throw new HttpError(422, 'invalid_code');
      }
    },
    'POST /account/password': ({ body }) =>
      requirePassword((body as PasswordChangeRequest).currentPassword),
    'GET /account/notification-settings': () => settings,
    'PUT /account/notification-settings': ({ body }) => {
      settings = body as NotificationSettings;
      return settings;
    },
    'GET /account/sessions': (): SessionPage => ({ items: sessions, nextCursor: null }),
    'DELETE /account/sessions/:id': ({ params }) => {
      sessions = sessions.filter((session) => session.id !== params.id);
    },
    'GET /account/deletion-request': () => deletionStatus,
    'POST /account/deletion-request': ({ body }) => {
      requirePassword((body as PasswordConfirmation).password);
      deletionStatus = { eraseAt: '2027-02-07T18:40:00Z' };
      return deletionStatus;
    },
    'DELETE /account/deletion-request': () => {
      deletionStatus = { eraseAt: null };
    },
  };
}
