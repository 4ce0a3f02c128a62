import { spawn } from "node:child_process";
import { once } from "node:events";

/** Programs, libraries and fonts: all that LibreOffice needs to read. */
const READABLE_PATHS = [
  "/bin",
  "/lib",
  "/lib64",
  "/usr",
  "/etc/alternatives",
  "/etc/fonts",
  "/etc/ld.so.cache",
  "/etc/libreoffice",
  "/var/cache/fontconfig",
];

/**
 * Runs `command` under bubblewrap, with no network and only `directory` to write
 * to, and resolves with whether it succeeded. No LibreOffice setting stops an RTF, SVG
 * or HTML file from loading the local pictures and URLs that it links to.
 */
export async function runInSandbox(
  bwrapPath: string,
  command: string[],
  directory: string,
  signal: AbortSignal,
): Promise<boolean> {
  signal.throwIfAborted();
  const sandboxArguments = [
    ...["--unshare-all", "--die-with-parent", "--cap-drop", "ALL"],
    ...READABLE_PATHS.flatMap((readablePath) => [
      "--ro-bind-try",
      readablePath,
      readablePath,
    ]),
    ...["--proc", "/proc", "--dev", "/dev", "--tmpfs", "/tmp"],
    ...["--bind", directory, directory],
  ];
  const env = { PATH: process.env.PATH, HOME: directory, TMPDIR: directory };
  const child = spawn(bwrapPath, [...sandboxArguments, ...command], {
    cwd: directory,
    env,
    detached: true,
    stdio: "ignore",
  });
  const killProcessGroup = (): void => {
    if (child.pid) process.kill(-child.pid, "SIGKILL");
  };
  signal.addEventListener("abort", killProcessGroup);
  const [exitCode] = await once(child, "exit").finally(() =>
    signal.removeEventListener("abort", killProcessGroup),
  );
  return exitCode === 0;
}
