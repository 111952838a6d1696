import { readdirSync } from "node:fs";
import path from "node:path";

const ROUTE_DIRECTORY = path.resolve(__dirname, "../../src/app");

/** The sorted names of all routes in src/app, such as "machines/[machineId]/index". */
export function listRouteNames(): string[] {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(".tsx") && !filePath.endsWith("_layout.tsx"))
    .map((filePath) => filePath.replaceAll(path.sep, "/").replace(/\.tsx$/, ""))
    .sort();
}
