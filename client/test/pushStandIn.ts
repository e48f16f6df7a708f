import { postReadings } from '@sugarhouse/backend/monitoring/testing';
import type { AlertNotice, PushChannel, PushPermission } from '../src/monitoring/pushChannel';

/** Stands in for both ends: it emits readings as a gateway does, and records the notifications that come of them. */
export class PushStandIn implements PushChannel {
  readonly notices: AlertNotice[] = [];
  private state: PushPermission = 'unasked';

  constructor(
    private readonly server: { url: string; now: () => number },
    private readonly gatewayKey: string,
  ) {}

  emit(sensor: string, value: number) {
    return postReadings(this.server.url, this.gatewayKey, [{ sensor, at: this.server.now(), value }]);
  }

  async register() {
    return (this.state = 'granted' as const);
  }

  async permission() {
    return this.state;
  }

  async receive(notice: AlertNotice) {
    if (this.state === 'granted') this.notices.push(notice);
    return this.state === 'granted';
  }

  onOpen() {
    return () => undefined;
  }
}
