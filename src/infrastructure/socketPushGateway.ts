import type { PushGateway } from '../services/push';
import type { RealtimeChannel } from '../services/realtime';

/** A gateway without a vendor: the socket already addresses this device, so `deviceId` is unused. */
export function createSocketPushGateway(realtimeChannel: RealtimeChannel): PushGateway {
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
    },
    onMessage: (handler) =>
      realtimeChannel.subscribeToEvents((event) => {
        if (isRegistered && event.name === 'audit:new') {
          handler(event.payload);
        }
      }),
  };
}
