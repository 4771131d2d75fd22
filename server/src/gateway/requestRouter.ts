import type { DeviceResponse } from '@tinwire/protocol';
import type { BusMessages } from '../bus/messages';
import type { Infrastructure } from '../infrastructure';
import type { DeviceConnection } from './deviceConnection';
import { createErrorResponse, PendingRequests } from './pendingRequests';

type RoutedRequest = Omit<BusMessages['device-request'], 'instanceId'>;

/** Carries a request to the instance that holds the board's socket, and its response back. */
export class RequestRouter {
  private readonly forwardedRequests = new PendingRequests();
  private readonly lookupsByDevice = new Map<string, Promise<string | undefined>>();

  constructor(
    private readonly infrastructure: Infrastructure,
    private readonly connectionsByDevice: ReadonlyMap<string, DeviceConnection>,
  ) {}

  start(): void {
    const { bus, tasks } = this.infrastructure;
    bus.subscribe('device-response', (response) => this.forwardedRequests.resolve(response));
    bus.subscribe('device-request', (routedRequest) => {
      if (routedRequest.instanceId !== bus.instanceId) return;
      tasks.run('answer-forwarded-request', async () => {
        bus.publish('device-response', await this.sendLocally(routedRequest));
      });
    });
  }

  failForwardedRequests(): void {
    this.forwardedRequests.failAll('device-offline');
  }

  send(routedRequest: RoutedRequest): Promise<DeviceResponse> {
    return this.connectionsByDevice.has(routedRequest.deviceId)
      ? this.sendLocally(routedRequest)
      : this.forward(routedRequest);
  }

  private async sendLocally({ deviceId, request, timeoutMs }: RoutedRequest) {
    const response = await this.connectionsByDevice.get(deviceId)?.sendRequest(request, timeoutMs);
    return response ?? createErrorResponse(request.requestId, 'device-offline');
  }

  private async forward({ deviceId, request, timeoutMs }: RoutedRequest) {
    const { bus } = this.infrastructure;
    const instanceId = await this.findInstanceId(deviceId);
    if (!instanceId || !bus.hasPeer(instanceId)) {
      return createErrorResponse(request.requestId, 'device-offline');
    }
    bus.publish('device-request', { instanceId, deviceId, request, timeoutMs });
    return this.forwardedRequests.waitForResponse(request.requestId, timeoutMs);
  }

  /** Concurrent requests share one query, which keeps the chunks of a transfer in order. */
  private findInstanceId(deviceId: string): Promise<string | undefined> {
    const lookup =
      this.lookupsByDevice.get(deviceId) ??
      this.queryInstanceId(deviceId).finally(() => this.lookupsByDevice.delete(deviceId));
    this.lookupsByDevice.set(deviceId, lookup);
    return lookup;
  }

  private async queryInstanceId(deviceId: string): Promise<string | undefined> {
    const device = await this.infrastructure.database.queryOptionalRow<{ instanceId: string }>(
      `SELECT instance_id FROM devices WHERE id = $1 AND status = 'online'`,
      [deviceId],
    );
    return device?.instanceId;
  }
}
