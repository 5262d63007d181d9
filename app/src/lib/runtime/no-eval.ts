import { z } from 'zod';

// zod compiles a schema that is parsed often, with an eval that the page's policy forbids.
z.config({ jitless: true });
