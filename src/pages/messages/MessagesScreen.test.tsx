import { act, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import {
  buildDeliveredMessage,
  createMessagesRoutes,
  pendingMessage,
} from '../../../dev/fakeServer/messages';
import { replaceRoutes } from '../../../dev/fakeServer/replaceRoutes';
import { HttpError } from '../../../dev/fakeServer/types';
import { fillField, pressButton, pressControl } from '../../../dev/testing/renderApp';
import { renderConnectedApp } from '../../../dev/testing/renderConnectedApp';
import type { MessageRequest } from '../../api/generated';
import { connectionChanged } from '../../redux/connectionSlice';
import { getStore } from '../../redux/store';

async function renderMessages(messages = [pendingMessage], server = new FakeServer()) {
  replaceRoutes(server, createMessagesRoutes(messages));
  const app = await renderConnectedApp({ server });
  await pressButton('Message staff');
  return app;
}

function listSendRequests(server: FakeServer) {
  return server.listRequests('POST /messages').map(({ body }) => body as MessageRequest);
}

async function sendText(text: string) {
  fillField('Message', text);
  await pressButton('Send');
}

async function selectCriticalBranchMessage() {
  await pressControl('radio', 'Critical');
  await pressControl('radio', 'A branch');
  await pressButton('Branch');
  await pressControl('radio', 'Harbour Kitchen');
}

describe('composing', () => {
  it('blocks Send with a length error at 600 characters', async () => {
    await renderMessages();
    await selectCriticalBranchMessage();

    fillField('Message', 'a'.repeat(600));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
  });

  it('sends a critical message of 200 characters to one branch', async () => {
    const { server } = await renderMessages();
    await selectCriticalBranchMessage();

    await sendText('a'.repeat(200));

    expect(listSendRequests(server)).toMatchObject([
      {
        level: 'critical',
        targetType: 'branch',
        targetId: 'branch-kitchen',
        text: 'a'.repeat(200),
      },
    ]);
  });

  it('counts an emoji as one character and ignores surrounding spaces', async () => {
    await renderMessages();

    fillField('Message', ` ${'🦪'.repeat(500)} `);

    expect(screen.getByText('500 / 500')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it.each([
    ['All staff', '  ', 'Write a message'],
    ['A branch', 'Hello', 'Choose a branch'],
    ['One person', 'Hello', 'Choose a person'],
  ])('refuses target "%s" and text "%s" with "%s"', async (target, text, expectedError) => {
    const { server } = await renderMessages();
    await pressControl('radio', target);

    await sendText(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(listSendRequests(server)).toEqual([]);
  });

  it('finds a person by name', async () => {
    await renderMessages();
    await pressControl('radio', 'One person');
    await pressButton('Person');

    fillField('Search by name', 'cashier 9');

    expect(screen.getByRole('radio', { name: /Cashier/ })).toHaveTextContent(
      'Cashier 9Station Café',
    );
  });

  it('clears the text after sending', async () => {
    await renderMessages();

    await sendText('Hello');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('retries a failed send with the same text and idempotency key', async () => {
    const { server } = await renderMessages();
    server.setFailure(500, 'POST /messages');
    await sendText('Hello');

    await pressButton('Send');

    const [firstRequest, retry] = listSendRequests(server);
    expect(firstRequest?.idempotencyKey).toHaveLength(36);
    expect(retry).toEqual(firstRequest);
  });

  it('uses a new idempotency key for a text that was edited after a failure', async () => {
    const { server } = await renderMessages();
    server.setFailure(500, 'POST /messages');
    await sendText('Hello');

    await sendText('Hello again');

    expect(new Set(listSendRequests(server).map((request) => request.idempotencyKey)).size).toBe(2);
  });

  it('creates two messages when the same text is sent twice', async () => {
    await renderMessages();
    await sendText('Hello');

    await sendText('Hello');

    expect(screen.getAllByRole('button', { name: /Hello/ })).toHaveLength(2);
  });

  it('disables Send while offline', async () => {
    const { services } = await renderMessages();

    await act(async () => getStore(services).dispatch(connectionChanged({ isOffline: true })));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps a draft when leaving is cancelled', async () => {
    await renderMessages();
    fillField('Message', 'Hello');

    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  it('leaves the screen when the draft is discarded', async () => {
    await renderMessages();
    fillField('Message', 'Hello');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

describe('sent messages', () => {
  it('lists a new message as pending', async () => {
    await renderMessages();

    await sendText('Hello');

    expect(screen.getByRole('button', { name: /Hello/ })).toHaveTextContent(
      'HelloAll staff · 19:40Pending',
    );
  });

  it('shows a message as delivered when a till acknowledges it', async () => {
    const { server, emitEvent } = await renderMessages();
    replaceRoutes(server, createMessagesRoutes([buildDeliveredMessage()]));

    await emitEvent({ name: 'message:status', payload: buildDeliveredMessage() });

    expect(screen.getByRole('button', { name: /Card terminal/ })).toHaveTextContent(
      /Delivered1 of 2 tills/,
    );
  });

  it('explains a failed message', async () => {
    await renderMessages([{ ...pendingMessage, status: 'failed' }]);

    await pressButton(/Card terminal/);

    expect(screen.getByText('No till showed this message within 24 hours.')).toBeOnTheScreen();
  });

  it('keeps the form usable when the list fails to load', async () => {
    const server = new FakeServer();
    server.setFailure(500, 'GET /messages');

    await renderMessages([], server);

    expect(screen.getByText('Your sent messages could not be loaded.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });
});

describe('deleting', () => {
  async function deletePendingMessage() {
    await pressButton(/Card terminal/);
    await pressButton('Delete message');
    await pressButton('Delete');
  }

  it('removes a pending message', async () => {
    await renderMessages();

    await deletePendingMessage();

    expect(screen.getByText('No messages sent')).toBeOnTheScreen();
  });

  it('is not offered for a delivered message', async () => {
    await renderMessages([buildDeliveredMessage()]);

    await pressButton(/Card terminal/);

    expect(screen.queryByRole('button', { name: 'Delete message' })).not.toBeOnTheScreen();
  });

  it('explains that a message was delivered meanwhile', async () => {
    const { server } = await renderMessages();
    server.setHandler('DELETE /messages/:id', () => {
      throw new HttpError(409, 'message_not_pending');
    });

    await deletePendingMessage();

    expect(screen.getByText(/no longer pending/)).toBeOnTheScreen();
  });
});
