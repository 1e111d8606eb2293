/** `error` is a code that the app translates into a message. */
export type ParseResult<Value, ErrorCode extends string> =
    { value: Value; error?: undefined } | { value?: undefined; error: ErrorCode };
