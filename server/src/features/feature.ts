import type { Server } from 'node:http';
import type { Router } from 'express';
import type { Context } from '../context';
import type { Route } from '../http/route';
import type { DueWork } from '../scheduler/due-work';
import type { AnyWorker } from '../scheduler/queue';

/** What one folder under features/ adds to the server. */
export interface Feature {
  routes?: Route[];
  /** Public pages and files for browsers, outside the JSON API. */
  pages?: (ctx: Context) => Router;
  workers?: AnyWorker[];
  dueWork?: DueWork[];
  /** Joins the HTTP server before it listens, and returns what to call at shutdown. */
  attach?: (ctx: Context, server: Server) => () => Promise<void>;
}
