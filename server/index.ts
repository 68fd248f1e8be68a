import { createSystemClock } from "./clock";
import { runEntryPoint } from "./config/run-entry-point";
import { runServer } from "./run-server";

runEntryPoint((environment) => runServer(environment, createSystemClock()));
