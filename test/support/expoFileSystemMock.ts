import fs from "node:fs";
import path from "node:path";

// expo-file-system over a real directory, with the behaviour read from its Swift and Kotlin sources.

/** Tests assign `document` and `cache`, and may lower `availableDiskSpace`. */
export const Paths = { document: "", cache: "", availableDiskSpace: Infinity };

export const FileMode = { ReadOnly: "r", Append: "wa", Truncate: "wt" };

/** In this mock both `file://` and `content://` are followed by an absolute path. */
export const getLocalPath = (uri: string) =>
  uri.replace(/^(file|content):\/\//, "");

class Entry {
  uri: string;
  name: string;
  localPath: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (typeof segment === "string" ? segment : segment.uri))
      .join("/");
    this.localPath = getLocalPath(this.uri);
    this.name = path.basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.localPath);
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.localPath).size : null;
  }

  create() {
    fs.writeFileSync(this.localPath, "", { flag: "wx" });
  }

  delete() {
    fs.unlinkSync(this.localPath);
  }

  write(bytes: Uint8Array) {
    fs.writeFileSync(this.localPath, bytes);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.localPath));
  }

  async copy(destination: File) {
    fs.copyFileSync(
      this.localPath,
      destination.localPath,
      fs.constants.COPYFILE_EXCL,
    );
  }

  async move(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite)
      throw new Error("Destination already exists");
    fs.renameSync(this.localPath, destination.localPath);
  }

  /** As on iOS, no mode creates a missing file. */
  open(mode: string) {
    const descriptor = fs.openSync(
      this.localPath,
      mode === FileMode.ReadOnly ? "r" : "r+",
    );
    if (mode === FileMode.Truncate) fs.ftruncateSync(descriptor);
    return {
      offset: mode === FileMode.Append ? fs.fstatSync(descriptor).size : 0,
      readBytes(length: number) {
        const buffer = new Uint8Array(length);
        const byteCount = fs.readSync(
          descriptor,
          buffer,
          0,
          length,
          this.offset,
        );
        this.offset += byteCount;
        return buffer.subarray(0, byteCount);
      },
      writeBytes(bytes: Uint8Array) {
        this.offset += fs.writeSync(
          descriptor,
          bytes,
          0,
          bytes.length,
          this.offset,
        );
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    fs.mkdirSync(this.localPath, { recursive: idempotent });
  }

  delete() {
    fs.rmSync(this.localPath, { recursive: true });
  }

  list() {
    return fs.readdirSync(this.localPath).map((name) => new File(this, name));
  }
}
