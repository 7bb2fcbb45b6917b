import express from 'express';
import { serveWebBuild } from './webApp';

express().use(serveWebBuild('dist')).listen(8091, 'localhost');
