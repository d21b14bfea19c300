import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A loopback mock of OpenAI's chat completions, which plays `script`, one step for each call. */
export async function startModelServer() {
  const mock = { script: [], requests: [] };
  const server = createServer(async (request, response) => {
    const body = await json(request);
    mock.requests.push({ url: request.url, headers: request.headers, body });
    const step = mock.script.shift() ?? { status: 500 };
    await step.before?.();
    if (step.hang) return;
    if (step.drop) return request.socket.destroy();
    const tool_calls = step.tool && [
      {
        id: `call_${mock.requests.length}`,
        type: 'function',
        function: { name: step.tool, arguments: JSON.stringify(step.input) },
      },
    ];
    const message = { role: 'assistant', content: step.say ?? null, tool_calls };
    const choices = [{ index: 0, message, finish_reason: step.tool ? 'tool_calls' : 'stop' }];
    response.writeHead(step.status ?? 200, { 'content-type': 'application/json' });
    response.end(step.raw ?? JSON.stringify({ id: 'mock', created: 0, model: body.model, choices }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(mock, {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}
