import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback listener in front of a server, for cutting real connections at a chosen byte. */
export class Relay {
  private readonly sockets = new Set<Socket>();
  private bytesLeft = Infinity;
  private hanging = false;
  private readonly listener = createServer((phone) => this.carry(phone));

  constructor(private readonly serverPort: number) {}

  async listen(): Promise<number> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    return (this.listener.address() as AddressInfo).port;
  }

  /** Lets this many more bytes reach the phone, then drops every connection until `mend`. */
  cutAfter(bytes: number): void {
    this.bytesLeft = bytes;
  }

  get isCut(): boolean {
    return this.bytesLeft <= 0;
  }

  /** Takes requests and never answers, until `mend`. */
  hang(): void {
    this.hanging = true;
  }

  mend(): void {
    this.bytesLeft = Infinity;
    this.hanging = false;
    this.sockets.forEach((socket) => socket.destroy());
  }

  close(): void {
    this.mend();
    this.listener.close();
  }

  private carry(phone: Socket): void {
    const server = connect(this.serverPort, '127.0.0.1');
    for (const socket of [phone, server]) {
      this.sockets.add(socket.setNoDelay());
      socket.on('error', () => socket.destroy()).on('close', () => this.sockets.delete(socket));
    }
    phone.on('close', () => server.destroy());
    server.on('close', () => phone.end());
    phone.on('data', (request) => {
      if (this.isCut) phone.destroy();
      else if (!this.hanging) server.write(request);
    });
    server.on('data', (reply) => {
      phone.write(reply.subarray(0, Math.max(0, this.bytesLeft)));
      this.bytesLeft -= reply.length;
      if (this.isCut) server.destroy();
    });
  }
}
