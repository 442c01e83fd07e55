import { runCommand } from "../runCommand";
import { runCalendar } from "./run";

// npm runs scripts in the project's root, and keeps the folder that the user was in here.
const folder = process.env.INIT_CWD ?? process.cwd();

runCommand(async () => console.log(await runCalendar(process.argv.slice(2), folder, new Date())));
