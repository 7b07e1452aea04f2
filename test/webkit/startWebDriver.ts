import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { vi } from 'vitest';

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a W3C WebDriver executable on loopback and opens one session. */
export async function startWebDriver(executablePath: string) {
  const port = await findFreePort();
  const driver = spawn(executablePath, [`--port=${port}`], { stdio: 'ignore' });
  await once(driver, 'spawn');

  async function sendCommand(method: string, path: string, body?: object) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebDriver ${method} ${path} failed: ${JSON.stringify(value)}`);
    return value;
  }

  try {
    await vi.waitFor(() => sendCommand('GET', '/status'), { timeout: 30_000 });
    const { sessionId } = await sendCommand('POST', '/session', { capabilities: { alwaysMatch: {} } });
    return {
      navigate: (url: string) => sendCommand('POST', `/session/${sessionId}/url`, { url }),
      executeAsync: (script: string, ...args: unknown[]) =>
        sendCommand('POST', `/session/${sessionId}/execute/async`, { script, args }),
      close: () => sendCommand('DELETE', `/session/${sessionId}`).finally(() => driver.kill()),
    };
  } catch (error) {
    driver.kill();
    throw error;
  }
}
