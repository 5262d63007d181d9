import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';

import { Refusal } from '@safety/domain/common/refusal';
import { SECOND } from '@safety/domain/common/time';
import { MESSAGE_KINDS, topicOf } from '@safety/domain/devices/feed-api';
import { Aedes, type AuthenticateError, type Client, type PublishPacket } from 'aedes';

import type { Platform } from '../../platform/services';
import { SetupError } from '../../platform/settings';
import { deviceWithKey } from '../keys';
import type { Intake } from './intake';

// A packet is buffered whole before anything can refuse it, and may claim to be 256 MB.
const MOST_UNPARSED_BYTES = 512 * 1024;
const SERVER_UNAVAILABLE = 3;
const BAD_PASSWORD = 4;

export interface Broker {
  port: number;
  close(): Promise<void>;
}

/** Takes devices' messages, and passes nothing on: there are no subscriptions, wills or sessions. */
export async function startBroker(
  { db, log }: Platform,
  intake: Intake,
  address: { host: string; port: number },
): Promise<Broker> {
  const senders = new WeakMap<Client, { id: string; key: string }>();
  const parsedTo = new Map<Socket, number>();

  function noteProgress({ conn }: Client): void {
    const socket = conn as Socket;
    if (parsedTo.has(socket)) parsedTo.set(socket, socket.bytesRead);
  }

  async function receive(client: Client | null, packet: PublishPacket): Promise<void> {
    const sender = client && senders.get(client);
    const kind = sender && MESSAGE_KINDS.find((each) => packet.topic === topicOf(sender.id, each));
    if (!kind) throw new Error('A device can publish only on its own topics');
    noteProgress(client);
    packet.retain = false;
    const body: unknown = kind === 'heartbeat' ? {} : JSON.parse(packet.payload.toString());
    await intake.take({ key: sender.key, kind, body, bytes: packet.payload.length });
  }

  const broker = await Aedes.createBroker({
    connectTimeout: 10 * SECOND,
    maxClientsIdLength: 100,
    preConnect(_client, packet, done) {
      Object.assign(packet, { clean: true, will: undefined });
      done(null, true);
    },
    authenticate(client, _username, password, done) {
      const key = password?.toString() ?? '';
      deviceWithKey(db, key).then(
        ({ id }) => {
          // A connection ends any other with its id, so no device may choose another's.
          client.id = `${id}/${client.id}`;
          senders.set(client, { id, key });
          done(null, true);
        },
        (error: Error) => {
          const returnCode = error instanceof Refusal ? BAD_PASSWORD : SERVER_UNAVAILABLE;
          done(Object.assign(error, { returnCode }) as AuthenticateError, false);
        },
      );
    },
    // The acknowledgement follows this, so it means that the message is stored.
    authorizePublish(client, packet, done) {
      receive(client, packet).then(
        () => done(),
        (error: Error) => {
          const deviceId = client && senders.get(client)?.id;
          log.info({ deviceId, reason: error.message }, 'MQTT message refused');
          done(error);
        },
      );
    },
    authorizeSubscribe: (_client, _subscription, done) => done(null, null),
  });
  broker.on('ping', (_packet, client) => noteProgress(client));

  const server = createServer({ keepAlive: true }, (socket) => {
    parsedTo.set(socket, 0);
    socket.on('close', () => parsedTo.delete(socket));
    broker.handle(socket);
    socket.on('readable', () => {
      if (socket.bytesRead - (parsedTo.get(socket) ?? 0) > MOST_UNPARSED_BYTES) socket.destroy();
    });
  });

  async function close(): Promise<void> {
    server.close();
    await new Promise<void>((resolve) => broker.close(resolve));
    for (const socket of parsedTo.keys()) socket.destroy();
  }

  try {
    await once(server.listen(address), 'listening');
  } catch (error) {
    await close();
    const where = `${address.host}:${address.port}`;
    const { message } = error as Error;
    throw new SetupError(`Cannot listen on ${where}. Set MQTT_HOST or MQTT_PORT. (${message})`);
  }
  return { port: (server.address() as AddressInfo).port, close };
}
