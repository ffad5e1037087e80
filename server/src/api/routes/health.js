import { z } from 'zod';
import { checkHealth } from '../../services/health.js';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Whether the server is ready',
    access: 'public',
    gives: z.object({ service: z.literal('turna'), status: z.literal('ready') }),
    handle: checkHealth,
  },
];
