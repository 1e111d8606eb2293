export interface KeyValueStorage {
    keys(): Promise<string[]>;
    get(key: string): Promise<string | null>;
    /** On phones, one bad row rejects the whole call. */
    getMany(keys: string[]): Promise<(string | null)[]>;
    set(key: string, text: string): Promise<void>;
    remove(key: string): Promise<void>;
    /** Only a browser can run two copies of the app over one store. */
    onTakenOver?(listener: () => void): void;
}
