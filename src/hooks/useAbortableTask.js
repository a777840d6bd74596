import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';

function createTaskController() {
  let controller = null;
  const abortTask = () => controller?.abort();

  function startTask() {
    abortTask();
    controller = new AbortController();
    return controller.signal;
  }

  return { abortTask, startTask };
}

/**
 * `startTask` returns a signal that aborts on `abortTask`, on the next `startTask`, and when the
 * component unmounts or its screen loses focus.
 */
export function useAbortableTask() {
  const [taskController] = useState(createTaskController);

  useFocusEffect(useCallback(() => taskController.abortTask, [taskController]));

  return taskController;
}
