import { z } from "zod";

// The content security policy forbids eval, which zod would try while it builds each schema.
z.config({ jitless: true });
