import { runExpo } from "../scripts/runExpo";
import { prepareRecognition } from "./recognition/prepareRecognition";
import { startShareServer } from "./share/startShareServer";

const port = Number(process.env.APP_PORT ?? 8081);

await prepareRecognition();
const shareServer = await startShareServer(port, process.env.DATABASE_URL);
console.log(shareServer.description);
console.log(`Shuttertick: http://localhost:${port} (the first load takes a minute)`);
await runExpo("dev", ["start", "--port", String(port)], { isQuiet: false });
await shareServer.close();
