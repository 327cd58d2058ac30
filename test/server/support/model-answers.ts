/** Makes the model stand-in return `answer`. Returns a list that receives each request's body. */
export function stubModelAnswer(stack, answer) {
  const requestBodies = [];
  stack.model.intercept = ({ body }, reply) => {
    requestBodies.push(body);
    return reply.send({ choices: [{ finish_reason: 'stop', message: { content: JSON.stringify(answer) } }] });
  };
  return requestBodies;
}
