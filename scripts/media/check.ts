import { MOSQUE } from "@/constants/mosque";
import { http } from "@/device/http";
import { runCommand } from "../runCommand";
import { checkCalendar, checkReciter, type Finding } from "./checkMedia";

const PROGRESS_EVERY = 1000;

function report(subject: string, { isFine, text }: Finding): void {
  console.log(`${isFine ? "✓" : "✗"} ${subject}: ${text}`);
  if (!isFine) process.exitCode = 1;
}

runCommand(async () => {
  const [address = ""] = process.argv.slice(2);
  if (!/^https?:\/\//.test(address) || !URL.canParse(address)) {
    throw new Error("Give the media address: npm run media:check -- https://media.example.org");
  }

  report("calendar.json", await checkCalendar(http, address));
  for (const reciter of MOSQUE.reciters) {
    const finding = await checkReciter(http, address, reciter, (done, total) => {
      if (done % PROGRESS_EVERY === 0) console.error(`  ${reciter.displayName}: ${done}/${total}`);
    });
    report(reciter.displayName, finding);
  }
});
