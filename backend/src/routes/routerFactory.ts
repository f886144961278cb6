import type { Router } from 'express';
import type { ServerContext } from '../context';

export const API_PATH = '/api/v1';
export const SYSTEM_PATH = `${API_PATH}/systems/:systemId`;

/** Builds one resource's router. Routes declare their full path and their own middleware. */
export type RouterFactory = (context: ServerContext) => Router;
