import type { Context } from './context';

/** State that a feature keeps for the life of one server, made when first asked for. */
export function perContext<State extends object>(create: (ctx: Context) => State) {
  const states = new WeakMap<Context, State>();
  return (ctx: Context) => {
    let state = states.get(ctx);
    if (!state) states.set(ctx, (state = create(ctx)));
    return state;
  };
}
