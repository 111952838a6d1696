import { test } from "@playwright/test";

import { createSeededProfile } from "./seeded-profile";

test("seed the browser profile", () => createSeededProfile());
