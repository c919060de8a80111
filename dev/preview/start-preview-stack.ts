import express, { type RequestHandler } from 'express';
import type { StackOptions } from '../stack/stack-options';
import { startStack, type Stack } from '../stack/start-stack';
import { createControlsRouter } from './create-controls-router';

/**
 * Starts the stack with the preview on the backend's origin. There, requests
 * need no CORS preflight and the sign-in iframe's callback URL is readable.
 */
export async function startPreviewStack(
  serveApp: RequestHandler,
  options?: Omit<StackOptions, 'wrapBackend' | 'devHost'>,
): Promise<Stack> {
  const controlsRouter = createControlsRouter(() =>
    stack.pool.query('UPDATE sessions SET expires_at = now()'),
  );
  const stack: Stack = await startStack({
    ...options,
    wrapBackend: backend => express().use(controlsRouter, serveApp, backend),
  });
  return stack;
}
