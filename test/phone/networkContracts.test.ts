import './native/fileFakes';
import './native/networkFakes';

import { phoneCryptoProvider } from '../../mobile/adapters/phoneCryptoProvider';
import { createPhoneMulticastSocket } from '../../mobile/adapters/phoneMulticastSocket';
import { createPhoneTransport } from '../../mobile/adapters/phoneTransport';
import { createNodeTransport } from '../../sidecar/adapters/transport';
import { describeCryptoProviderContract } from '../contracts/cryptoProvider';
import { describeMulticastSocketContract } from '../contracts/multicastSocket';
import { findFreePort, LOOPBACK_IP } from '../contracts/nodeResources';
import { describeTransportContract } from '../contracts/transport';

const WIFI_IP = '192.168.1.10';

const createLoopbackTransport = () => createNodeTransport({ host: LOOPBACK_IP });

for (const [name, createClientTransport, createServerTransport] of [
  ['phone to phone', createPhoneTransport, createPhoneTransport],
  ['phone to Node', createPhoneTransport, createLoopbackTransport],
  ['Node to phone', createLoopbackTransport, createPhoneTransport],
]) {
  describeTransportContract(name, async () => ({
    serverTransport: createServerTransport(),
    serverIp: LOOPBACK_IP,
    port: await findFreePort(),
    clientTransport: createClientTransport(),
    clientIp: LOOPBACK_IP,
  }));
}

describeMulticastSocketContract('phone', () => ({
  senderSocket: createPhoneMulticastSocket(),
  senderIp: WIFI_IP,
  receiverSocket: createPhoneMulticastSocket(),
  receiverIp: WIFI_IP,
  port: 48620,
}));

describeCryptoProviderContract('phone', phoneCryptoProvider);
