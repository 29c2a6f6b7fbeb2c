const fs = require('node:fs/promises');
const path = require('node:path');
const postcss = require('postcss');
const tailwindcss = require('tailwindcss');

const INPUT_PATH = path.join(__dirname, '../../global.css');

// Tailwind keeps its context between runs and rescans only the changed files.
const processor = postcss([tailwindcss()]);
let pendingCompilation = null;

async function processInput() {
  const input = await fs.readFile(INPUT_PATH, 'utf8');
  const result = await processor.process(input, { from: INPUT_PATH });
  return result.css;
}

/** Resolves to the CSS of the current sources. Concurrent calls share a run. */
function compileTailwindCss() {
  pendingCompilation ??= processInput().finally(() => {
    pendingCompilation = null;
  });
  return pendingCompilation;
}

module.exports = { compileTailwindCss };
