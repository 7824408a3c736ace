// Runs on a LAN host, and passes connected sockets to the test. A socket keeps its namespace.
import { connect } from 'node:net';

process.on('message', (options) => {
  const socket = connect(options, () => process.send('connected', socket));
  socket.pause().on('error', (error) => process.send(error.code));
});
