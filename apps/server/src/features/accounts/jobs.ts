import type { Job } from "../../jobs/job";

export const accountJobs: Job[] = [];
