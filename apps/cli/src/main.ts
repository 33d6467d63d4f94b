#!/usr/bin/env node
import { createProgram } from './program';
import { reportFailure } from './terminal/failure';

// `| head` closes the pipe once it has enough, which is not a failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') reportFailure(error);
  process.exit();
});
// Losing the progress notes is no reason to abandon an import.
process.stderr.on('error', () => {});

await createProgram().parseAsync().catch(reportFailure);
