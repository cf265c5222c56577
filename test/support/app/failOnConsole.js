import {format} from 'node:util';

// Throwing from the console method itself could be caught by the code under test.
const messages = [];

['error', 'warn'].forEach(level => {
  const writeMessage = console[level];
  console[level] = (...values) => {
    messages.push(`console.${level}: ${format(...values)}`);
    writeMessage(...values);
  };
});

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected ${unexpectedMessages.join('\n')}`);
  }
});
