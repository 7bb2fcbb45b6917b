import express, { type Router } from 'express';

/** Serves a web build as any host must: its files, and its page for every other address. */
export function serveWebBuild(root: string): Router {
  return express.Router().use(express.static(root), (_request, response) => response.sendFile('index.html', { root }));
}
