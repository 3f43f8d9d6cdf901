import { startServerProcess, type ServerProcess } from '../e2e/support/serverProcess';
import { connectToTestServer, type TestServer } from '../e2e/support/testServer';

const DATABASE_NAME = `reinblick_simulation_${process.pid}`;

/** The real API on its own PostgreSQL database, and the simulation's true time. */
export class SimulationServer {
  readonly url: string;
  readonly control: TestServer;
  private offsetMs = 0;

  private constructor(private serverProcess: ServerProcess) {
    this.url = serverProcess.url;
    this.control = connectToTestServer(this.url);
  }

  static async start(): Promise<SimulationServer> {
    return new SimulationServer(await startServerProcess(DATABASE_NAME));
  }

  now(): number {
    return Date.now() + this.offsetMs;
  }

  /** The server's own clock follows at the next `publishTime`. */
  setTime(time: number): void {
    this.offsetMs = time - Date.now();
  }

  async publishTime(): Promise<void> {
    await this.control.setTime(new Date(this.now()));
  }

  kill(): Promise<void> {
    return this.serverProcess.stop('SIGKILL');
  }

  /** Starts the killed server again, on the same port and data. */
  async restart(): Promise<void> {
    const { port } = new URL(this.url);
    this.serverProcess = await startServerProcess(DATABASE_NAME, ['--port', port]);
    await this.publishTime();
  }

  /** Also drops the database. */
  stop(): Promise<void> {
    return this.serverProcess.stop();
  }
}
