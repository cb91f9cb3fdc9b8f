import type { Router } from '../http/router';
import type { JobHandler, PeriodicJob } from '../jobs/job';
import type { Erasure, Services } from '../services';
import type { WriteHooks } from './sync/save-records';

export interface FeatureParts extends Partial<Erasure & WriteHooks> {
  routes?: (router: Router) => void | Promise<void>;
  jobs?: JobHandler[];
  periodicJobs?: PeriodicJob[];
  /** Called at start-up, before the first request and job. */
  start?: () => Promise<void>;
  /** Called at shutdown, after the last request and job. */
  close?: () => Promise<void>;
}

export type Feature = (services: Services) => FeatureParts;
