/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed: number): () => number {
    const modulus = 2 ** 31 - 1;
    let state = 1 + (Math.abs(Math.imul(seed + 1, 2654435761)) % (modulus - 1));
    return () => {
        state = (state * 48271) % modulus;
        return (state - 1) / (modulus - 1);
    };
}
