export interface TaskCall {
  name: string;
  input: unknown;
}

/** The buffers of all typed arrays in a message, which can move to the other thread uncopied. */
export const buffersIn = (message: unknown): ArrayBuffer[] => {
  const buffers = new Set<ArrayBuffer>();
  const visit = (value: unknown): void => {
    if (value instanceof ArrayBuffer) buffers.add(value);
    else if (ArrayBuffer.isView(value))
      buffers.add(value.buffer as ArrayBuffer);
    else if (typeof value === 'object' && value)
      Object.values(value).forEach(visit);
  };
  visit(message);
  return [...buffers];
};

export interface Reply {
  output: unknown;
  /** The call's largest buffer, to be filled again: fresh memory costs more than reading into it. */
  spare?: ArrayBuffer;
}
