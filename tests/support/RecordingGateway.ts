import {NotificationGateway} from 'device/notificationGateway';

/** The gateway's test version: it keeps its calls in memory. */
export class RecordingGateway implements NotificationGateway {
  readonly isSupported = true;
  calls = [];
  isFailing = false;

  requestPermission = async () => 'granted';
  checkPermission = async () => 'granted';
  dismiss = async () => undefined;
  dismissAll = async () => undefined;
  onTap = () => () => undefined;

  async notify(title, body, watchpointId) {
    if (this.isFailing) {
      throw new Error('Could not notify.');
    }
    this.calls.push({title, body, watchpointId});
  }
}
