// Runs page analysis over JSON Lines. docs/key-facts.md describes the input and the output.
import { createInterface } from 'node:readline';
import { analyzePage } from '../src/analysis/analyzePage';
import { splitSentences } from '../src/analysis/sentences';

function analyzeLine(line) {
  const input = JSON.parse(line);
  const { text, kind, keyFacts, lowConfidence } = analyzePage(input);
  const sentences = splitSentences(text, input.lang).map(({ start, end }) =>
    text.slice(start, end),
  );
  return JSON.stringify({ text, sentences, kind, keyFacts, lowConfidence });
}

for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim() !== '') {
    console.log(analyzeLine(line));
  }
}
