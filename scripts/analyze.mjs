// Runs page analysis over JSON Lines. docs/key-facts.md describes the input and the output.
import { createInterface } from 'node:readline';
import { analyzePage, preparePage } from '../src/analysis/analyzePage';
import { extractKeyFacts } from '../src/analysis/facts/keyFacts';
import { splitSentences } from '../src/analysis/sentences';

function analyzeAsKind(input, kind) {
  const { page, text, lowConfidence } = preparePage(input);
  return { text, kind, keyFacts: extractKeyFacts(page, kind), lowConfidence };
}

function analyzeLine(line) {
  const input = JSON.parse(line);
  const { text, kind, keyFacts, lowConfidence } = input.forceKind
    ? analyzeAsKind(input, input.forceKind)
    : analyzePage(input);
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
