import { feedApi, topicOf } from './feed-api';
import type { KeyedDevice } from './views';

/** Shell commands that send messages as the device. There is no MQTT one while MQTT is off. */
export function exampleCommands({ id, key, feed }: KeyedDevice): {
  heartbeat: string;
  alarm: string;
  mqtt: string | null;
} {
  const post = (path: string, json: string): string =>
    `curl ${feed.url}${path} -H 'Authorization: Bearer ${key}' -H 'Content-Type: application/json' -d '${json}'`;
  const login = feed.mqtt && `-h ${feed.mqtt.host} -p ${feed.mqtt.port} -u ${id} -P ${key}`;
  return {
    heartbeat: post(feedApi.heartbeat.path, '{}'),
    // Only a warning: a critical alarm would text the safety officers and escalate within minutes.
    alarm: post(feedApi.alarms.path, '{"type":"test","value":1,"severity":"warning"}'),
    mqtt: login && `mosquitto_pub ${login} -q 1 -t ${topicOf(id, 'heartbeat')} -m '{}'`,
  };
}
