import { once } from "node:events";
import { type AddressInfo, type Socket, connect, createServer } from "node:net";

/** A loopback proxy in front of PostgreSQL, whose connections a test can break. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isCut = false;

  const server = createServer((client) => {
    if (isCut) return client.resetAndDestroy();
    const database = connect(target);
    for (const [from, to] of [
      [client, database],
      [database, client],
    ] as const) {
      sockets.add(from);
      from
        .setNoDelay()
        .on("error", () => {})
        .on("close", () => to.destroy())
        .pipe(to);
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function cut(): void {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    /** Ends every connection, and refuses new ones until `mend`. */
    cut,
    mend() {
      isCut = false;
    },
    /** The open connections stay open and carry nothing more, as after a failover. */
    silence() {
      for (const socket of sockets) socket.unpipe().resume();
    },
    close() {
      cut();
      server.close();
    },
  };
}
