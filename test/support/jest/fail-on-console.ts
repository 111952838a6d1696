import { format } from "node:util";

// A test that expects a message replaces the method: jest.spyOn(console, "error").mockImplementation()
const messages: string[] = [];

function recordMessage(...args: unknown[]): void {
  messages.push(format(...args));
}

beforeEach(() => {
  console.error = recordMessage;
  console.warn = recordMessage;
});

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${unexpectedMessages.join("\n\n")}`);
  }
});
