"""Compares the bundled model with the stock one in the installed ai-edge-litert, on one thread."""

import argparse
import resource
import sys
import time
from importlib.metadata import version
from multiprocessing import get_context

import numpy as np
import soundfile
from ai_edge_litert.interpreter import Interpreter, OpResolverType

SAMPLE_RATE = 48_000
WINDOW_SAMPLE_COUNT = 3 * SAMPLE_RATE
MAXRSS_UNITS_PER_MIB = 1024**2 if sys.platform == "darwin" else 1024
RESOLVERS = {
    "XNNPACK": OpResolverType.AUTO,
    "built-in": OpResolverType.BUILTIN_WITHOUT_DEFAULT_DELEGATES,
}


def load_model(model_path: str, kernels: str) -> Interpreter:
    interpreter = Interpreter(model_path, num_threads=1, experimental_op_resolver_type=RESOLVERS[kernels])
    interpreter.allocate_tensors()
    return interpreter


def score_window(interpreter: Interpreter, window: np.ndarray) -> tuple[np.ndarray, float]:
    """Returns the scores of `window` and the thread's CPU time for them, in milliseconds."""
    interpreter.set_tensor(interpreter.get_input_details()[0]["index"], window[np.newaxis])
    start_time = time.thread_time()
    interpreter.invoke()
    elapsed_ms = 1000 * (time.thread_time() - start_time)
    logits = interpreter.get_tensor(interpreter.get_output_details()[0]["index"])
    return 1 / (1 + np.exp(-logits)), elapsed_ms


def measure_peak_memory(model_path: str, kernels: str) -> float:
    """Returns the MiB that loading and running the model add to the peak resident size of this process."""
    baseline = resource.getrusage(resource.RUSAGE_SELF).ru_maxrss
    interpreter = load_model(model_path, kernels)
    for _ in range(3):
        score_window(interpreter, np.zeros(WINDOW_SAMPLE_COUNT, np.float32))
    return (resource.getrusage(resource.RUSAGE_SELF).ru_maxrss - baseline) / MAXRSS_UNITS_PER_MIB


def read_windows(audio_path: str) -> np.ndarray:
    samples, sample_rate = soundfile.read(audio_path, dtype="float32", always_2d=True)
    window_count = len(samples) // WINDOW_SAMPLE_COUNT
    if sample_rate != SAMPLE_RATE or window_count == 0:
        sys.exit(f"{audio_path} must hold at least 3 s of audio at {SAMPLE_RATE} Hz")
    return samples[: window_count * WINDOW_SAMPLE_COUNT].mean(axis=1).reshape(window_count, -1)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    for name in ("stock_model", "bundled_model", "audio"):
        parser.add_argument(name)
    arguments = parser.parse_args()
    model_paths = (arguments.stock_model, arguments.bundled_model)

    # A child process inherits its parent's peak, so memory is measured before this process loads anything.
    with get_context("spawn").Pool(1, maxtasksperchild=1) as pool:
        peak_memory = {
            kernels: [pool.apply(measure_peak_memory, (path, kernels)) for path in model_paths]
            for kernels in RESOLVERS
        }

    windows = read_windows(arguments.audio)
    print(f"LiteRT {version('ai-edge-litert')}, stock -> bundled, {len(windows)} interleaved windows")
    for kernels, (stock_mib, bundled_mib) in peak_memory.items():
        interpreters = [load_model(path, kernels) for path in model_paths]
        times_ms, score_changes = [], []
        for window in windows:
            scores, elapsed_ms = zip(*(score_window(interpreter, window) for interpreter in interpreters))
            times_ms.append(elapsed_ms)
            score_changes.append(np.abs(scores[1] - scores[0]).max())
        stock_ms, bundled_ms = np.median(times_ms, axis=0)
        print(
            f"{kernels:>8}: median {stock_ms:.1f} -> {bundled_ms:.1f} ms ({stock_ms / bundled_ms:.2f}x faster), "
            f"peak memory {stock_mib:.1f} -> {bundled_mib:.1f} MiB ({bundled_mib / stock_mib:.3f}x), "
            f"largest score change {max(score_changes):.4f}"
        )


if __name__ == "__main__":
    main()
